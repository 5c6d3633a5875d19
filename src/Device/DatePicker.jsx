import DateTimePicker from "@react-native-community/datetimepicker";
import dayjs from "dayjs";
import { useState } from "react";
import { Platform, StyleSheet } from "react-native";
import Button from "../Components/Button";
import Sheet from "../Components/sheets/Sheet";
import { useTheme } from "../Config/theme";

const VALUE_FORMATS = { date: "YYYY-MM-DD", time: "HH:mm" };

/** Open while mounted. `value` is "YYYY-MM-DD" in date `mode` and "HH:mm" in time `mode`. */
const DatePicker = ({ mode, title, value, onSelect, onClose }) => {
    const { isDark } = useTheme();
    const [selectedDate, setSelectedDate] = useState(() =>
        dayjs(mode === "time" ? `2000-01-01T${value}` : value).toDate(),
    );

    const confirmDate = date => {
        onClose();
        onSelect(dayjs(date).format(VALUE_FORMATS[mode]));
    };

    // Android presents its own dialog; iOS draws an inline control.
    if (Platform.OS === "android") {
        return (
            <DateTimePicker
                mode={mode}
                value={selectedDate}
                onValueChange={(event, date) => confirmDate(date)}
                onDismiss={onClose}
            />
        );
    }
    return (
        <Sheet isOpen title={title} onClose={onClose}>
            <DateTimePicker
                mode={mode}
                display={mode === "date" ? "inline" : "spinner"}
                themeVariant={isDark ? "dark" : "light"}
                value={selectedDate}
                onValueChange={(event, date) => setSelectedDate(date)}
                style={styles.picker}
            />
            <Button label="Done" onPress={() => confirmDate(selectedDate)} />
        </Sheet>
    );
};

export default DatePicker;

const styles = StyleSheet.create({
    picker: { alignSelf: "center" },
});
