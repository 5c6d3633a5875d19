import { createContext, useContext } from "react";

export const TeamContext = createContext(null);

/** @returns {import("../Api/schema").User} */
export function useUser() {
    return useContext(TeamContext).user;
}

/** @returns {"owner" | "helper" | "packer"} */
export function useRole() {
    return useContext(TeamContext).membership.role;
}

/** @returns {import("../Api/schema").Team} */
export function useTeam() {
    return useContext(TeamContext).membership.team;
}

/** @returns {{today: string, timeZone: string}} The team's day and time zone. */
export function useCalendar() {
    return useContext(TeamContext).calendar;
}
