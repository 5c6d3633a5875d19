import { StyleSheet, View } from "react-native";
import ListRow from "../ListRow";
import SelectionMark from "../SelectionMark";
import Sheet from "./Sheet";

/** One choice among a short list of `options`, each { value, label, detail? }. */
const OptionSheet = ({ options, value, onChange, onClose, ...sheetProps }) => (
    <Sheet onClose={onClose} {...sheetProps}>
        <View role="radiogroup" style={styles.rows}>
            {options.map(option => (
                <ListRow
                    key={String(option.value)}
                    role="radio"
                    aria-checked={option.value === value}
                    isDense
                    title={option.label}
                    subtitle={option.detail}
                    trailing={
                        <SelectionMark isSelected={option.value === value} />
                    }
                    onPress={() => {
                        onClose();
                        onChange(option.value);
                    }}
                />
            ))}
        </View>
    </Sheet>
);

export default OptionSheet;

const styles = StyleSheet.create({
    rows: { marginHorizontal: -10 },
});
