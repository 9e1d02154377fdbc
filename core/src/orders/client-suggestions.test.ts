import { buildOrder } from "../../test/builders";
import { listClients, MAX_SUGGESTION_COUNT, suggestClients } from "./client-suggestions";

describe("listClients", () => {
  it("lists each client once, in the spelling and order of the newest order", () => {
    const orders = ["harbour cafe", "North Dental", "Harbour Cafe "].map((clientName, index) =>
      buildOrder({ clientName, number: index + 1 }),
    );

    expect(listClients(orders).map(({ name }) => name)).toEqual(["Harbour Cafe", "North Dental"]);
  });

  it("takes the most recent contact that is not empty", () => {
    const orders = ["old@example.com", "new@example.com", ""].map((clientContact, index) =>
      buildOrder({ clientContact, number: index + 1 }),
    );

    expect(listClients(orders)).toEqual([{ name: "Harbour Cafe", contact: "new@example.com" }]);
  });

  it("skips deleted orders and orders without a client", () => {
    expect(listClients([buildOrder({ deleted: true }), buildOrder({ clientName: "" })])).toEqual(
      [],
    );
  });
});

describe("suggestClients", () => {
  const clients = ["Café Grün", "North Dental", "A", "B", "C"].map((name) => ({
    name,
    contact: "",
  }));

  it("matches part of a name without its accents", () => {
    expect(suggestClients(clients, "grun")).toEqual([clients[0]]);
  });

  it("offers the most recent clients before anything is typed", () => {
    expect(suggestClients(clients, "")).toEqual(clients.slice(0, MAX_SUGGESTION_COUNT));
  });
});
