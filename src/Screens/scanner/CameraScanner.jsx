import { useIsFocused } from "@react-navigation/native";
import Check from "lucide-react-native/icons/check";
import Flashlight from "lucide-react-native/icons/flashlight";
import Keyboard from "lucide-react-native/icons/keyboard";
import { useState } from "react";
import { ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import AppText from "../../Components/AppText";
import Icon from "../../Components/Icon";
import IconButton from "../../Components/IconButton";
import AppBar from "../../Components/layout/AppBar";
import { darkColors } from "../../Config/colors";
import { useServices } from "../../Config/services";
import { createThemedStyles } from "../../Config/theme";
import { radii, spacing } from "../../Config/tokens";
import LookupResult from "./LookupResult";
import ReceiptList from "./ReceiptList";
import { useCameraReads } from "./useCameraReads";
import Viewfinder from "./Viewfinder";

const CameraScanner = ({ isReady, receiving, modeSwitch, onType, onError }) => {
    const styles = useStyles();
    const insets = useSafeAreaInsets();
    const isFocused = useIsFocused();
    const { camera } = useServices();
    const [isTorchOn, setIsTorchOn] = useState(false);
    const { lookupCodes, readFrame, scanNext } = useCameraReads(receiving);

    return (
        <View style={styles.screen}>
            {isReady && (
                <camera.Preview
                    isActive={isFocused}
                    isTorchOn={isTorchOn}
                    onRead={readFrame}
                    onError={onError}
                />
            )}
            <View style={[styles.bar, { paddingTop: insets.top }]}>
                <AppBar
                    title="Scanner"
                    navigationButton="close"
                    actions={
                        <>
                            <IconButton
                                icon={Flashlight}
                                label={
                                    isTorchOn
                                        ? "Turn off the light"
                                        : "Turn on the light"
                                }
                                isActive={isTorchOn}
                                onPress={() => setIsTorchOn(!isTorchOn)}
                            />
                            <IconButton
                                icon={Keyboard}
                                label="Type the number"
                                onPress={onType}
                            />
                        </>
                    }
                />
            </View>
            <View style={styles.overlay}>
                <Viewfinder />
                <View style={[styles.hint, lookupCodes && styles.readHint]}>
                    {lookupCodes && <Icon icon={Check} color="onAccent" />}
                    <AppText
                        variant="label"
                        color={lookupCodes ? "onAccent" : "onPrimary"}
                    >
                        {lookupCodes ? "Barcode read" : "Point at a barcode"}
                    </AppText>
                </View>
            </View>
            <ScrollView
                style={styles.panel}
                contentContainerStyle={[
                    styles.panelContent,
                    { paddingBottom: insets.bottom + spacing.lg },
                ]}
            >
                {lookupCodes ? (
                    <LookupResult codes={lookupCodes} onScanNext={scanNext} />
                ) : (
                    <>
                        {modeSwitch}
                        {receiving ? (
                            <ReceiptList receiving={receiving} />
                        ) : (
                            <AppText color="textSecondary" align="center">
                                Scan a shipping label or an item to see what it
                                is.
                            </AppText>
                        )}
                    </>
                )}
            </ScrollView>
        </View>
    );
};

export default CameraScanner;

const useStyles = createThemedStyles(({ colors }) => ({
    screen: { flex: 1, backgroundColor: darkColors.background },
    bar: { backgroundColor: colors.scrim },
    overlay: {
        flex: 1,
        alignItems: "center",
        justifyContent: "center",
        gap: spacing.lg,
        paddingVertical: spacing.md,
        pointerEvents: "none",
    },
    hint: {
        flexDirection: "row",
        alignItems: "center",
        gap: 6,
        minHeight: 34,
        paddingHorizontal: spacing.row,
        borderRadius: radii.pill,
        backgroundColor: darkColors.surface,
    },
    readHint: { backgroundColor: colors.accent },
    panel: {
        flexGrow: 0,
        maxHeight: "55%",
        borderTopLeftRadius: radii.sheet,
        borderTopRightRadius: radii.sheet,
        backgroundColor: colors.surface,
    },
    panelContent: {
        gap: spacing.md,
        paddingHorizontal: spacing.lg,
        paddingTop: spacing.xl,
    },
}));
