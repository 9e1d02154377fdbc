import { create } from "zustand";

import { createWorkspace, type Workspace } from "./workspace";

type SessionState =
  | { status: "unknown" | "signedOut" | "accountDeleted"; workspace: null }
  | { status: "signedIn" | "expired"; workspace: Workspace };

export const useSession = create<SessionState>(() => ({ status: "unknown", workspace: null }));

export function startSession(email: string): void {
  const { workspace } = useSession.getState();
  useSession.setState({
    status: "signedIn",
    workspace: workspace?.email === email ? workspace : createWorkspace(email),
  });
}

/** Keeps the workspace, so that signing in again brings back what was being typed. */
export function expireSession(): void {
  const { status, workspace } = useSession.getState();
  if (status === "signedIn") useSession.setState({ status: "expired", workspace });
  if (status === "unknown") endSession("signedOut");
}

export function endSession(status: "signedOut" | "accountDeleted"): void {
  useSession.setState({ status, workspace: null });
}
