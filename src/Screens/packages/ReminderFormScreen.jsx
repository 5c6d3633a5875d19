import Clock from "lucide-react-native/icons/clock";
import { useWatch } from "react-hook-form";
import { z } from "zod";
import DateField from "../../Components/forms/DateField";
import FormScreen from "../../Components/forms/FormScreen";
import PickerField from "../../Components/forms/PickerField";
import { useZodForm } from "../../Components/forms/useZodForm";
import OptionCard from "../../Components/OptionCard";
import { useSheet } from "../../Components/sheets/useSheet";
import { useServices } from "../../Config/services";
import { useCalendar } from "../../Config/team";
import { useLocalWrite } from "../../Database/hooks";
import { setReminder } from "../../Database/reminders";
import { formatTime } from "../../Domain/dateLabels";
import {
    getCurrentInstant,
    getInstant,
    getLocalDay,
    getLocalTime,
} from "../../Domain/dates";
import { getDefaultInstantAfter } from "../../Domain/reminders";

const reminderSchema = z.object({
    isDefault: z.boolean(),
    day: z.string(),
    time: z.string(),
});

function getInitialValues({ isDefault, dueAt }, timeZone) {
    const now = getCurrentInstant();
    const instant =
        dueAt && dueAt > now ? dueAt : getDefaultInstantAfter(now, timeZone);
    return {
        isDefault,
        day: getLocalDay(instant, timeZone),
        time: getLocalTime(instant, timeZone),
    };
}

const ReminderFormScreen = ({ route }) => {
    const { DatePicker } = useServices();
    const calendar = useCalendar();
    const timePicker = useSheet();
    const saveReminder = useLocalWrite(setReminder);
    const form = useZodForm(
        reminderSchema,
        getInitialValues(route.params, calendar.timeZone),
    );
    const { isDefault, day, time } = useWatch({ control: form.control });
    const remindAt = isDefault
        ? null
        : getInstant(day, time, calendar.timeZone);
    const hasPassed = remindAt !== null && remindAt <= getCurrentInstant();

    const setValue = (name, value) =>
        form.setValue(name, value, { shouldDirty: true });

    return (
        <FormScreen
            title="Pickup reminder"
            form={form}
            submitLabel="Save reminder"
            isSubmitDisabled={hasPassed}
            onSubmit={() =>
                saveReminder({ packageId: route.params.packageId, remindAt })
            }
        >
            <OptionCard
                title="On the delivery day"
                subtitle="At 6:00 PM, or after a later delivery. It moves with the ETA."
                isSelected={isDefault}
                onPress={() => setValue("isDefault", true)}
            />
            <OptionCard
                title="At a time you choose"
                subtitle="It stays put when the ETA moves."
                isSelected={!isDefault}
                onPress={() => setValue("isDefault", false)}
            />
            {!isDefault && (
                <>
                    <DateField name="day" label="Day" />
                    <PickerField
                        label="Time"
                        icon={Clock}
                        valueText={formatTime(remindAt, calendar)}
                        errorMessage={
                            hasPassed &&
                            "That time has passed. Choose a later one."
                        }
                        onPress={timePicker.open}
                    />
                </>
            )}
            {timePicker.props.isOpen && (
                <DatePicker
                    mode="time"
                    title="Time"
                    value={time}
                    onSelect={value => setValue("time", value)}
                    onClose={timePicker.props.onClose}
                />
            )}
        </FormScreen>
    );
};

export default ReminderFormScreen;
