import { useEffect, useMemo, useReducer } from "react";
import { ServicesContext, useServices } from "../Config/services";
import { TeamContext } from "../Config/team";
import { getLocalDay } from "../Domain/dates";
import { subscribeToForeground } from "../Sync/foreground";

const CLOCK_INTERVAL_MS = 60_000;

function useToday(timeZone) {
    const [timestamp, updateTimestamp] = useReducer(Date.now, null, Date.now);
    useEffect(() => subscribeToForeground(updateTimestamp), []);
    useEffect(() => {
        const timer = setInterval(updateTimestamp, CLOCK_INTERVAL_MS);
        return () => clearInterval(timer);
    }, []);
    return getLocalDay(timestamp, timeZone);
}

/** Gives the screens of the open team their database, sync engine and team details. */
const TeamProvider = ({ user, membership, replica, children }) => {
    const services = useServices();
    const { database, syncEngine } = replica;
    const { timeZone } = membership.team;
    const today = useToday(timeZone);

    const teamServices = useMemo(
        () => ({ ...services, database, syncEngine }),
        [services, database, syncEngine],
    );
    const teamDetails = useMemo(
        () => ({ user, membership, calendar: { today, timeZone } }),
        [user, membership, today, timeZone],
    );

    return (
        <ServicesContext value={teamServices}>
            <TeamContext value={teamDetails}>{children}</TeamContext>
        </ServicesContext>
    );
};

export default TeamProvider;
