import ChevronDown from "lucide-react-native/icons/chevron-down";
import { StyleSheet } from "react-native";
import AppText from "../AppText";
import Icon from "../Icon";
import Touchable from "../Touchable";
import FieldBox from "./FieldBox";
import LabeledField from "./LabeledField";

/** A field that shows `valueText` and opens a picker. */
const PickerField = ({
    label,
    hint,
    icon,
    valueText,
    errorMessage,
    hasChevron = true,
    onPress,
}) => (
    <LabeledField label={label} hint={hint} errorMessage={errorMessage}>
        <Touchable aria-label={`${label}: ${valueText}`} onPress={onPress}>
            <FieldBox isInvalid={Boolean(errorMessage)}>
                {icon && <Icon icon={icon} />}
                <AppText variant="input" numberOfLines={1} style={styles.value}>
                    {valueText}
                </AppText>
                {hasChevron && <Icon icon={ChevronDown} />}
            </FieldBox>
        </Touchable>
    </LabeledField>
);

export default PickerField;

const styles = StyleSheet.create({
    value: { flex: 1 },
});
