import Minus from "lucide-react-native/icons/minus";
import Plus from "lucide-react-native/icons/plus";
import { useFormContext } from "react-hook-form";
import { StyleSheet, View } from "react-native";
import { quantitySchema } from "../../Domain/schemas";
import IconButton from "../IconButton";
import TextField from "./TextField";

/** Pair it with quantitySchema. */
const QuantityField = ({ name, label, ...fieldProps }) => {
    const { getValues, setValue } = useFormContext();

    const changeQuantity = step => {
        const quantity = quantitySchema.safeParse(getValues(name)).data ?? 0;
        setValue(name, String(Math.max(quantity + step, 1)), {
            shouldDirty: true,
            shouldTouch: true,
            shouldValidate: true,
        });
    };

    const renderStepButton = (icon, buttonLabel, step) => (
        <View style={styles.stepButton}>
            <IconButton
                icon={icon}
                label={buttonLabel}
                color="link"
                onPress={() => changeQuantity(step)}
            />
        </View>
    );

    return (
        <TextField
            name={name}
            label={label}
            inputMode="numeric"
            leading={renderStepButton(Minus, "One less", -1)}
            trailing={renderStepButton(Plus, "One more", 1)}
            style={styles.input}
            {...fieldProps}
        />
    );
};

export default QuantityField;

const styles = StyleSheet.create({
    stepButton: { marginHorizontal: -10 },
    input: { textAlign: "center" },
});
