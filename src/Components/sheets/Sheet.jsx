import {
    BottomSheetBackdrop,
    BottomSheetModal,
    BottomSheetScrollView,
} from "@gorhom/bottom-sheet";
import { useEffect, useRef } from "react";
import { BackHandler, Keyboard, View } from "react-native";
import { Easing } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { createThemedStyles } from "../../Config/theme";
import { radii, spacing } from "../../Config/tokens";
import AppText from "../AppText";

const ANIMATION = { duration: 280, easing: Easing.out(Easing.cubic) };

const Backdrop = ({ style, ...backdropProps }) => {
    const styles = useStyles();
    return (
        <BottomSheetBackdrop
            {...backdropProps}
            accessibilityLabel="Close sheet"
            appearsOnIndex={0}
            disappearsOnIndex={-1}
            opacity={1}
            style={[style, styles.backdrop]}
        />
    );
};

const OpenSheet = ({ title, message, onClose, children }) => {
    const styles = useStyles();
    const insets = useSafeAreaInsets();
    const modalRef = useRef(null);

    useEffect(() => {
        Keyboard.dismiss();
        modalRef.current.present();
    }, []);

    useEffect(() => {
        const subscription = BackHandler.addEventListener(
            "hardwareBackPress",
            () => {
                onClose();
                return true;
            },
        );
        return () => subscription.remove();
    }, [onClose]);

    // Unmounting also dismisses the modal, and must not close a sheet that opened meanwhile.
    const handleDismiss = () => modalRef.current && onClose();

    return (
        <BottomSheetModal
            ref={modalRef}
            accessible={false}
            stackBehavior="push"
            topInset={insets.top + spacing.xxl}
            animationConfigs={ANIMATION}
            backdropComponent={Backdrop}
            backgroundStyle={styles.background}
            handleIndicatorStyle={styles.handle}
            onDismiss={handleDismiss}
        >
            <BottomSheetScrollView keyboardShouldPersistTaps="handled">
                <View
                    role="dialog"
                    aria-modal
                    style={[
                        styles.content,
                        { paddingBottom: insets.bottom + spacing.lg },
                    ]}
                >
                    <View style={styles.heading}>
                        <AppText role="heading" variant="title">
                            {title}
                        </AppText>
                        {Boolean(message) && (
                            <AppText color="textSecondary">{message}</AppText>
                        )}
                    </View>
                    {children}
                </View>
            </BottomSheetScrollView>
        </BottomSheetModal>
    );
};

/** Its children render in a portal, outside the screen's route and form contexts. */
const Sheet = ({ isOpen, ...sheetProps }) =>
    isOpen ? <OpenSheet {...sheetProps} /> : null;

export default Sheet;

const useStyles = createThemedStyles(({ colors }) => ({
    backdrop: { backgroundColor: colors.scrim },
    background: {
        borderRadius: 0,
        borderTopLeftRadius: radii.sheet,
        borderTopRightRadius: radii.sheet,
        backgroundColor: colors.surface,
    },
    handle: { width: 36, height: 4, backgroundColor: colors.border },
    content: { gap: spacing.md, paddingHorizontal: spacing.lg },
    heading: { gap: spacing.xs, padding: spacing.xs },
}));
