"""Holds the most recent compressed video, from which clips are cut."""

from collections import deque
from dataclasses import dataclass

BUFFER_SEC = 30
# Bounds the memory if a camera stops sending keyframes.
MAX_GROUP_PACKET_COUNT = 3600


@dataclass(frozen=True)
class BufferedPacket:
    data: bytes
    time_sec: float
    is_keyframe: bool
    # time.monotonic() when the packet was read.
    arrival_sec: float


class PacketBuffer:
    def __init__(self) -> None:
        # Groups of pictures: each starts with a keyframe.
        self.groups: deque[list[BufferedPacket]] = deque()

    def add_packet(self, packet: BufferedPacket) -> None:
        if packet.is_keyframe:
            self.groups.append([packet])
        elif self.groups and len(self.groups[-1]) < MAX_GROUP_PACKET_COUNT:
            self.groups[-1].append(packet)
        else:
            self.groups.clear()
        while len(self.groups) > 1 and self.groups[1][0].time_sec < packet.time_sec - BUFFER_SEC:
            self.groups.popleft()

    def get_packets(self, start_sec: float, end_sec: float) -> list[BufferedPacket]:
        """Returns the packets that decode the period, from the last keyframe before it."""
        packets: list[BufferedPacket] = []
        for group in self.groups:
            if group[0].time_sec <= start_sec:
                packets.clear()
            packets += group
        while packets and packets[-1].time_sec > end_sec:
            packets.pop()
        return packets

    def estimate_start_time(self) -> float | None:
        """Returns the time.monotonic() of video time 0, by the least delayed recent packet.

        So neither a processing backlog nor the drift of the camera's clock shifts an event.
        """
        packets = (packet for group in self.groups for packet in group)
        return min((packet.arrival_sec - packet.time_sec for packet in packets), default=None)
