import Eye from "lucide-react-native/icons/eye";
import EyeOff from "lucide-react-native/icons/eye-off";
import Lock from "lucide-react-native/icons/lock";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import TextField from "../../Components/forms/TextField";
import IconButton from "../../Components/IconButton";
import { spacing } from "../../Config/tokens";

const AppPasswordField = () => {
    const [isRevealed, setIsRevealed] = useState(false);
    return (
        <TextField
            name="password"
            label="App password"
            hint="Paste it with or without spaces."
            icon={Lock}
            secureTextEntry={!isRevealed}
            autoCapitalize="none"
            autoComplete="off"
            autoCorrect={false}
            trailing={
                <View style={styles.revealButton}>
                    <IconButton
                        icon={isRevealed ? EyeOff : Eye}
                        label={isRevealed ? "Hide password" : "Show password"}
                        color="textSecondary"
                        onPress={() => setIsRevealed(!isRevealed)}
                    />
                </View>
            }
        />
    );
};

export default AppPasswordField;

const styles = StyleSheet.create({
    revealButton: { marginRight: -spacing.sm },
});
