import FileText from "lucide-react-native/icons/file-text";
import FileUp from "lucide-react-native/icons/file-up";
import { useController } from "react-hook-form";

import AppText from "../../Components/AppText";
import LabeledField from "../../Components/forms/LabeledField";
import IconTile from "../../Components/IconTile";
import FreeText from "../../Components/privacy/FreeText";
import { showError } from "../../Components/toasts";
import Touchable from "../../Components/Touchable";
import { useServices } from "../../Config/services";
import { createThemedStyles } from "../../Config/theme";
import { radii, spacing } from "../../Config/tokens";

/** The document picker's result, or null, in the value `name` of the enclosing form. */
const PdfField = ({ name, label }) => {
    const styles = useStyles();
    const { documentPicker } = useServices();
    const { field, fieldState } = useController({ name });
    const file = field.value;

    const chooseFile = async () => {
        const pickedFile = await documentPicker.pickPdf();
        if (pickedFile) {
            field.onChange(pickedFile);
            field.onBlur();
        }
    };

    return (
        <LabeledField label={label} errorMessage={fieldState.error?.message}>
            <Touchable
                onPress={() => chooseFile().catch(showError)}
                style={[
                    styles.box,
                    !file && styles.emptyBox,
                    fieldState.invalid && styles.invalidBox,
                ]}
            >
                <IconTile icon={file ? FileText : FileUp} />
                <AppText
                    weight="medium"
                    color={file ? "text" : "link"}
                    align="center"
                    numberOfLines={2}
                    style={styles.name}
                >
                    {file ? <FreeText text={file.name} /> : "Choose a PDF"}
                </AppText>
                <AppText variant="caption" color="textSecondary" align="center">
                    {file
                        ? "Tap to choose another"
                        : "From your marketplace, up to 10 MB"}
                </AppText>
            </Touchable>
        </LabeledField>
    );
};

export default PdfField;

const useStyles = createThemedStyles(({ colors }) => ({
    box: {
        alignItems: "center",
        padding: spacing.xl,
        borderWidth: 1,
        borderColor: colors.border,
        borderRadius: radii.card,
        backgroundColor: colors.surface,
    },
    emptyBox: { borderStyle: "dashed", borderColor: colors.controlInactive },
    invalidBox: { borderColor: colors.danger },
    name: { marginTop: spacing.sm },
}));
