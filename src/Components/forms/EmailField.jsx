import Mail from "lucide-react-native/icons/mail";
import { EMAIL_MASK } from "../../Domain/masking";
import TextField from "./TextField";

const EmailField = fieldProps => (
    <TextField
        icon={Mail}
        mask={EMAIL_MASK}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        {...fieldProps}
    />
);

export default EmailField;
