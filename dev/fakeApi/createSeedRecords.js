import { createAccountRecords } from "./createAccountRecords";
import { createDamageRecords } from "./createDamageRecords";
import { createShippingRecords } from "./createShippingRecords";
import { createLoadCheckRecords } from "./loadCheckRecords";

/** Returns the fake API's tables. The first site is the one that tests use by default. */
export function createSeedRecords() {
  const accountRecords = createAccountRecords();
  const shippingRecords = createShippingRecords(accountRecords.sites);
  return {
    ...accountRecords,
    ...shippingRecords,
    ...createLoadCheckRecords(accountRecords.sites),
    ...createDamageRecords({ ...accountRecords, ...shippingRecords }),
  };
}
