import AppText from "../../Components/AppText";
import FieldRow from "../../Components/forms/FieldRow";
import TextField from "../../Components/forms/TextField";

const ParcelFields = () => (
    <FieldRow widthRatios={[1, 1.85]}>
        <TextField
            name="weight"
            label="Weight"
            inputMode="decimal"
            nextName="boxSize"
            trailing={<AppText color="textSecondary">lb</AppText>}
        />
        <TextField
            name="boxSize"
            label="Box size"
            placeholder="L × W × H"
            keyboardType="numbers-and-punctuation"
            autoCapitalize="none"
            autoCorrect={false}
            trailing={<AppText color="textSecondary">in</AppText>}
        />
    </FieldRow>
);

export default ParcelFields;
