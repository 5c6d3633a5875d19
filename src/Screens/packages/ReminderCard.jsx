import AlarmClock from "lucide-react-native/icons/alarm-clock";
import { StyleSheet, View } from "react-native";
import Card from "../../Components/Card";
import Divider from "../../Components/Divider";
import IconTile from "../../Components/IconTile";
import ListRow from "../../Components/ListRow";
import TextButton from "../../Components/TextButton";
import Toggle from "../../Components/Toggle";
import { useCalendar } from "../../Config/team";
import { spacing } from "../../Config/tokens";
import { getAlertPreferences } from "../../Database/alerts";
import { useLocalMutation, useLocalQuery } from "../../Database/hooks";
import {
    deleteReminder,
    finishReminder,
    getReminder,
    setReminder,
} from "../../Database/reminders";
import { formatRelativeDay, formatTime } from "../../Domain/dateLabels";
import { getCurrentInstant, getLocalDay } from "../../Domain/dates";
import { getReminderInstant } from "../../Domain/reminders";
import { useRequestNotifications } from "../../Notifications/hooks";
import { openRoute } from "../../Routes/navigation";

function describeReminder(reminder, dueAt, calendar) {
    if (!reminder) {
        return "Get a nudge to collect it";
    }
    if (reminder.done) {
        return "Picked up";
    }
    if (!dueAt) {
        return "6:00 PM on the day it arrives";
    }
    const day = getLocalDay(dueAt, calendar.timeZone);
    return `${formatRelativeDay(day, calendar)} at ${formatTime(dueAt, calendar)}`;
}

const ReminderCard = ({ parcel }) => {
    const calendar = useCalendar();
    const packageId = parcel.id;
    const { data: reminder } = useLocalQuery(
        ["reminder", packageId],
        database => getReminder(database, packageId),
    );
    const { data: preferences } = useLocalQuery(
        ["alertPreferences"],
        getAlertPreferences,
    );
    const creation = useLocalMutation(setReminder, {
        onSuccess: useRequestNotifications(),
    });
    const deletion = useLocalMutation(deleteReminder);
    const completion = useLocalMutation(finishReminder);

    const isOn = Boolean(reminder) && !reminder.done;
    const isMuted = isOn && preferences?.hasPickupReminders === false;
    const dueAt = isOn
        ? getReminderInstant({
              reminder,
              parcel,
              now: getCurrentInstant(),
              timeZone: calendar.timeZone,
          })
        : null;

    const toggleReminder = () =>
        isOn
            ? deletion.mutate(packageId)
            : creation.mutate({ packageId, remindAt: null });

    return (
        <Card>
            <ListRow
                isMultiline
                leading={<IconTile icon={AlarmClock} tone="warning" />}
                title="Pickup reminder"
                subtitle={
                    isMuted
                        ? "Your reminders are off in Settings"
                        : describeReminder(reminder, dueAt, calendar)
                }
                trailing={
                    <Toggle
                        label="Pickup reminder"
                        isOn={isOn}
                        onChange={toggleReminder}
                    />
                }
            />
            {isOn && (
                <>
                    <Divider isInset />
                    <View style={styles.actions}>
                        <TextButton
                            label="Change time"
                            onPress={() =>
                                openRoute("ReminderForm", {
                                    packageId,
                                    dueAt,
                                    isDefault: !reminder.remindAt,
                                })
                            }
                        />
                        <TextButton
                            label="Mark picked up"
                            onPress={() => completion.mutate(reminder.id)}
                        />
                    </View>
                </>
            )}
        </Card>
    );
};

export default ReminderCard;

const styles = StyleSheet.create({
    actions: {
        flexDirection: "row",
        flexWrap: "wrap",
        columnGap: spacing.md,
        marginLeft: 62,
    },
});
