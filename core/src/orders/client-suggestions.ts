import { filterByQuery } from "../formatting/search";
import type { Order } from "./order";

export const MAX_SUGGESTION_COUNT = 4;

export interface Client {
  name: string;
  /** The most recent contact that an order of this client gives. */
  contact: string;
}

/** Returns each client once, whatever the letter case, with the most recent order's client first. */
export function listClients(orders: readonly Order[]): Client[] {
  const newestFirst = orders
    .filter((order) => !order.deleted)
    .sort((first, second) => second.number - first.number);
  const clientByKey = new Map<string, Client>();
  for (const order of newestFirst) {
    const name = order.clientName.trim();
    if (name === "") continue;
    const key = name.toLowerCase();
    const client = clientByKey.get(key);
    if (client === undefined) clientByKey.set(key, { name, contact: order.clientContact });
    else if (client.contact === "") client.contact = order.clientContact;
  }
  return [...clientByKey.values()];
}

/** Returns the clients that match `typedName`, or the most recent ones while it is empty. */
export function suggestClients(clients: readonly Client[], typedName: string): Client[] {
  const matches = filterByQuery(clients, typedName, (client) => client.name);
  return matches.slice(0, MAX_SUGGESTION_COUNT);
}
