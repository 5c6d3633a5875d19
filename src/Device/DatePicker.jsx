import DateTimePicker, {
    DateTimePickerAndroid,
} from "@react-native-community/datetimepicker";
import dayjs from "dayjs";
import { useEffect, useEffectEvent, useState } from "react";
import { Platform, StyleSheet } from "react-native";
import Button from "../Components/Button";
import Sheet from "../Components/sheets/Sheet";
import { useTheme } from "../Config/theme";

const VALUE_FORMATS = { date: "YYYY-MM-DD", time: "HH:mm" };

const AndroidDialog = ({ mode, initialDate, onConfirm, onClose }) => {
    // DateTimePicker would reset the open dialog to its `value` on every render.
    const openDialog = useEffectEvent(() =>
        DateTimePickerAndroid.open({
            mode,
            value: initialDate,
            onValueChange: (event, date) => onConfirm(date),
            onDismiss: onClose,
        }),
    );

    useEffect(() => {
        openDialog();
        return () => {
            DateTimePickerAndroid.dismiss(mode).catch(console.warn);
        };
    }, [mode]);

    return null;
};

const IosSheet = ({ mode, title, initialDate, onConfirm, onClose }) => {
    const { isDark } = useTheme();
    const [selectedDate, setSelectedDate] = useState(initialDate);
    return (
        <Sheet
            isOpen
            isContentDraggable={false}
            title={title}
            onClose={onClose}
        >
            <DateTimePicker
                mode={mode}
                display={mode === "date" ? "inline" : "spinner"}
                themeVariant={isDark ? "dark" : "light"}
                value={selectedDate}
                onValueChange={(event, date) => setSelectedDate(date)}
                style={styles.picker}
            />
            <Button label="Done" onPress={() => onConfirm(selectedDate)} />
        </Sheet>
    );
};

/** Open while mounted. `value` is "YYYY-MM-DD" in date `mode` and "HH:mm" in time `mode`. */
const DatePicker = ({ mode, title, value, onSelect, onClose }) => {
    const Picker = Platform.OS === "android" ? AndroidDialog : IosSheet;
    const dateText = mode === "time" ? `2000-01-01T${value}` : value;

    const confirmDate = date => {
        onClose();
        onSelect(dayjs(date).format(VALUE_FORMATS[mode]));
    };

    return (
        <Picker
            mode={mode}
            title={title}
            initialDate={dayjs(dateText).toDate()}
            onConfirm={confirmDate}
            onClose={onClose}
        />
    );
};

export default DatePicker;

const styles = StyleSheet.create({
    picker: { alignSelf: "center" },
});
