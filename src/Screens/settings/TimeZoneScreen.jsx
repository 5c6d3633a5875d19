import { useMemo } from "react";
import { useTeam } from "../../Config/team";
import { getDeviceTimeZone } from "../../Domain/dates";
import { listTimeZoneOptions } from "../../Domain/timeZones";
import TeamOptionPicker from "./TeamOptionPicker";

const describeChange = () =>
    "Orders placed near midnight may move to another day. The dates of your sales and expenses stay as you entered them.";

const TimeZoneScreen = () => {
    const { timeZone } = useTeam();
    const options = useMemo(
        () => listTimeZoneOptions([timeZone, getDeviceTimeZone()]),
        [timeZone],
    );
    return (
        <TeamOptionPicker
            title="Time zone"
            fieldName="timeZone"
            options={options}
            searchPlaceholder="City, country or zone"
            note="Days and months start at midnight here, for everyone on the team."
            describeChange={describeChange}
        />
    );
};

export default TimeZoneScreen;
