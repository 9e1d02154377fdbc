import { createBrowserRouter } from "react-router";

import { RecordsGate } from "./components/layout/records-gate";
import { AccountPage } from "./pages/account/account-page";
import { CrashPage, NotFoundPage } from "./pages/error-pages";
import { BoardPage } from "./pages/orders/board-page";
import { TablePage } from "./pages/orders/table-page";
import { OverviewPage } from "./pages/overview/overview-page";
import { HardwarePage } from "./pages/workshop/hardware-page";
import { MaterialsPage } from "./pages/workshop/materials-page";
import { PrintersPage } from "./pages/workshop/printers-page";
import { SessionGate } from "./session-gate";

/** The server keeps /auth, /sync, /media, /health, /terms and /privacy for itself. */
export const router = createBrowserRouter([
  {
    Component: SessionGate,
    ErrorBoundary: CrashPage,
    children: [
      {
        Component: RecordsGate,
        children: [
          { index: true, Component: OverviewPage },
          { path: "orders", Component: BoardPage },
          { path: "orders/table", Component: TablePage },
          { path: "printers", Component: PrintersPage },
          { path: "materials", Component: MaterialsPage },
          { path: "hardware", Component: HardwarePage },
        ],
      },
      { path: "account", Component: AccountPage },
      { path: "*", Component: NotFoundPage },
    ],
  },
]);
