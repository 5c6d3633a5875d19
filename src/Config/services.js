import { createContext, useContext } from "react";

export const ServicesContext = createContext(null);

/**
 * Returns the entry point's adapters (see Device/services.js) with `apiClient` and, while a team is
 * open, its `database` and `syncEngine`.
 */
export function useServices() {
    return useContext(ServicesContext);
}
