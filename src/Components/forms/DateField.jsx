import Calendar from "lucide-react-native/icons/calendar";
import { useController } from "react-hook-form";
import { useServices } from "../../Config/services";
import { useCalendar } from "../../Config/team";
import { formatDayHeading } from "../../Domain/dateLabels";
import { useSheet } from "../sheets/useSheet";
import PickerField from "./PickerField";

/** The day ("YYYY-MM-DD") in the value `name` of the enclosing form. */
const DateField = ({
    name,
    label,
    formatValue = formatDayHeading,
    ...fieldProps
}) => {
    const { DatePicker } = useServices();
    const calendar = useCalendar();
    const { field, fieldState } = useController({ name });
    const picker = useSheet();

    const selectDay = day => {
        field.onChange(day);
        field.onBlur();
    };

    return (
        <>
            <PickerField
                label={label}
                icon={Calendar}
                valueText={
                    field.value
                        ? formatValue(field.value, calendar)
                        : "Choose a day"
                }
                errorMessage={fieldState.error?.message}
                onPress={picker.open}
                {...fieldProps}
            />
            {picker.props.isOpen && (
                <DatePicker
                    mode="date"
                    title={label}
                    value={field.value ?? calendar.today}
                    onSelect={selectDay}
                    onClose={picker.props.onClose}
                />
            )}
        </>
    );
};

export default DateField;
