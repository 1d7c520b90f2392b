"""A simulated warehouse that knows where each pallet really is, and emits the feed's messages."""

from dataclasses import dataclass, field
from itertools import count

from shipping.tests.feed import build_event, build_shipment

DOCKS = ["D1", "D2", "D3", "D4"]
PLATES = ["T1", "T2", "T3", "T4", "T5"]


@dataclass(eq=False)
class Truck:
    plate: str
    dock: str
    pallets: list[str] = field(default_factory=list)


@dataclass(eq=False)
class OpenShipment:
    number: str
    pallets: list[str]
    truck: Truck | None = None


class LoadingDay:
    def __init__(self, random):
        self.random = random
        self.minute = 0
        self.numbers = count()
        self.messages = []
        self.shipments = []
        self.trucks = []
        self.floor_pallets = []

    def run_actions(self, action_count, has_mistakes):
        """Each action gets a random open shipment, and does nothing where it does not apply."""
        weights = {
            self.assign_truck: 8,
            self.share_truck: 3,
            self.load_right_pallet: 20,
            self.move_truck: 1,
            self.dispatch_ready_truck: 2,
        }
        if has_mistakes:
            weights |= {
                self.load_any_pallet: 2,
                self.load_unknown_pallet: 1,
                self.unload_pallet: 1,
                self.unload_foreign_pallets: 6,
                self.swap_manifest_pallet: 1,
                self.cancel_shipment: 1,
                self.dispatch_truck: 1,
            }
        for action in self.random.choices(list(weights), list(weights.values()), k=action_count):
            while len(self.shipments) < 4:
                self.plan_shipment()
            self.minute += self.random.randint(2, 6)
            action(self.random.choice(self.shipments))

    def get_truck_shipments(self, truck):
        return [shipment for shipment in self.shipments if shipment.truck is truck]

    def get_expected_pallets(self, truck):
        return {
            pallet for shipment in self.get_truck_shipments(truck) for pallet in shipment.pallets
        }

    def is_ready(self, shipment):
        truck = shipment.truck
        return truck is not None and set(truck.pallets) == self.get_expected_pallets(truck)

    def find_free_dock(self):
        free_docks = [dock for dock in DOCKS if all(truck.dock != dock for truck in self.trucks)]
        return self.random.choice(free_docks) if free_docks else None

    def send_record(self, shipment, **fields):
        self.messages.append((None, build_shipment(shipment.number, self.minute, **fields)))

    def send_dock_record(self, shipment):
        truck = shipment.truck
        self.send_record(shipment, status="loading", dock=truck.dock, truckPlate=truck.plate)

    def move_onto_truck(self, pallet, truck):
        self.floor_pallets.remove(pallet)
        truck.pallets.append(pallet)
        event = build_event(None, "loaded", self.minute, markerCode=pallet, dock=truck.dock)
        self.messages.append(("vision", event))
        if self.random.random() < 0.3:
            self.messages.append(("wms", build_event(pallet, "loaded", self.minute + 0.3)))

    def move_off_truck(self, pallet, truck):
        truck.pallets.remove(pallet)
        self.floor_pallets.append(pallet)
        event = build_event(None, "unloaded", self.minute, markerCode=pallet, dock=truck.dock)
        self.messages.append(("vision", event))

    def plan_shipment(self):
        number = f"S{next(self.numbers)}"
        shipment = OpenShipment(number, [f"{number}-P1", f"{number}-P2"])
        self.shipments.append(shipment)
        self.floor_pallets += shipment.pallets
        self.send_record(shipment, assets=shipment.pallets)

    def assign_truck(self, shipment):
        if shipment.truck is None and (dock := self.find_free_dock()):
            plates_on_site = [truck.plate for truck in self.trucks]
            plate = next(plate for plate in PLATES if plate not in plates_on_site)
            shipment.truck = Truck(plate, dock)
            self.trucks.append(shipment.truck)
            self.send_dock_record(shipment)

    def share_truck(self, shipment):
        if shipment.truck is None and self.trucks:
            shipment.truck = self.random.choice(self.trucks)
            self.send_dock_record(shipment)

    def move_truck(self, shipment):
        if shipment.truck and (dock := self.find_free_dock()):
            shipment.truck.dock = dock
            for truck_shipment in self.get_truck_shipments(shipment.truck):
                self.send_dock_record(truck_shipment)

    def load_right_pallet(self, shipment):
        pallets = [pallet for pallet in shipment.pallets if pallet in self.floor_pallets]
        if shipment.truck and pallets:
            self.move_onto_truck(pallets[0], shipment.truck)

    def load_any_pallet(self, shipment):
        if shipment.truck and self.floor_pallets:
            self.move_onto_truck(self.random.choice(self.floor_pallets), shipment.truck)

    def load_unknown_pallet(self, shipment):
        if shipment.truck:
            self.floor_pallets.append(f"UNKNOWN-{next(self.numbers)}")
            self.move_onto_truck(self.floor_pallets[-1], shipment.truck)

    def unload_pallet(self, shipment):
        if shipment.truck and shipment.truck.pallets:
            self.move_off_truck(self.random.choice(shipment.truck.pallets), shipment.truck)

    def unload_foreign_pallets(self, shipment):
        if truck := shipment.truck:
            for pallet in sorted(set(truck.pallets) - self.get_expected_pallets(truck)):
                self.move_off_truck(pallet, truck)

    def swap_manifest_pallet(self, shipment):
        target = self.random.choice(self.shipments)
        if target is not shipment and len(shipment.pallets) > 1:
            target.pallets.append(shipment.pallets.pop())
            self.send_record(target, assets=target.pallets)

    def cancel_shipment(self, shipment):
        """The truck stays at its dock with its pallets, and another shipment may take it."""
        self.shipments.remove(shipment)
        self.send_record(shipment, status="cancelled")

    def dispatch_truck(self, shipment):
        if truck := shipment.truck:
            self.trucks.remove(truck)
            for truck_shipment in self.get_truck_shipments(truck):
                self.shipments.remove(truck_shipment)
                self.send_record(truck_shipment, status="dispatched")

    def dispatch_ready_truck(self, shipment):
        if self.is_ready(shipment):
            self.dispatch_truck(shipment)
