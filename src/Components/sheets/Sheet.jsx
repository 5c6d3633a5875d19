import {
    BottomSheetBackdrop,
    BottomSheetModal,
    BottomSheetScrollView,
} from "@gorhom/bottom-sheet";
import { useEffect, useRef } from "react";
import { Keyboard, View } from "react-native";
import { Easing } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { createThemedStyles } from "../../Config/theme";
import { radii, spacing } from "../../Config/tokens";
import AppText from "../AppText";
import { useBackButton } from "../useBackButton";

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

const OpenSheet = ({
    title,
    message,
    isContentDraggable = true,
    onClose,
    children,
}) => {
    const styles = useStyles();
    const insets = useSafeAreaInsets();
    const modalRef = useRef(null);

    useEffect(() => {
        const modal = modalRef.current;
        Keyboard.dismiss();
        modal.present();
        // Unmounting alone leaves a modal on screen if its opening animation has not begun.
        return () => modal.dismiss();
    }, []);

    useBackButton(onClose);

    // The content stays on screen while it slides out. A second tap must not repeat its action
    // then, and its dismissal must not close a sheet that opened meanwhile.
    const isClosing = () => modalRef.current === null;
    const handleDismiss = () => !isClosing() && onClose();

    return (
        <BottomSheetModal
            ref={modalRef}
            accessible={false}
            stackBehavior="push"
            enableContentPanningGesture={isContentDraggable}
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
                    onAccessibilityEscape={onClose}
                    onStartShouldSetResponderCapture={isClosing}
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
