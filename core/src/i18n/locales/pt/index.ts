import documents from "./documents.json";
import shared from "./shared.json";
import spreadsheets from "./spreadsheets.json";

export const pt = { documents, shared, spreadsheets };
