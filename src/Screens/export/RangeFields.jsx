import dayjs from "dayjs";
import { useFormContext } from "react-hook-form";
import { StyleSheet, View } from "react-native";
import DateField from "../../Components/forms/DateField";
import FieldError from "../../Components/forms/FieldError";
import SegmentedControl from "../../Components/SegmentedControl";
import { useCalendar } from "../../Config/team";
import { spacing } from "../../Config/tokens";
import { getMonth } from "../../Domain/dates";
import {
    getElapsedRange,
    getPreviousYear,
    getYear,
} from "../../Domain/periods";

const FIELD_LABELS = { startDay: "From", endDay: "To" };

const formatFullDay = day => dayjs(day).format("MMM D, YYYY");

/** The values `startDay` and `endDay` of the enclosing form, and the preset `period` that last set them. */
const RangeFields = () => {
    const { today } = useCalendar();
    const { watch, reset } = useFormContext();
    const { period, startDay, endDay } = watch();
    const presets = [
        { value: getMonth(today), label: "This month" },
        { value: getYear(today), label: "This year" },
        { value: getPreviousYear(today), label: "Last year" },
    ];
    const presetRange = getElapsedRange(period, today);
    const isPresetRange =
        presetRange.startDay === startDay && presetRange.endDay === endDay;

    return (
        <>
            <SegmentedControl
                options={presets}
                value={isPresetRange ? period : null}
                onChange={value =>
                    reset({ period: value, ...getElapsedRange(value, today) })
                }
            />
            <View style={styles.fields}>
                {Object.entries(FIELD_LABELS).map(([name, label]) => (
                    <View key={name} style={styles.field}>
                        <DateField
                            name={name}
                            label={label}
                            formatValue={formatFullDay}
                            hasChevron={false}
                        />
                    </View>
                ))}
            </View>
            {startDay > endDay && (
                <FieldError message="The range ends before it starts. Change a date." />
            )}
        </>
    );
};

export default RangeFields;

const styles = StyleSheet.create({
    fields: { flexDirection: "row", flexWrap: "wrap", gap: spacing.md },
    field: { flexGrow: 1, flexBasis: 165 },
});
