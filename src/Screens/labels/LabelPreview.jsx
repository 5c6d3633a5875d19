import EyeOff from "lucide-react-native/icons/eye-off";
import FileX from "lucide-react-native/icons/file-x";
import WifiOff from "lucide-react-native/icons/wifi-off";
import { useState } from "react";
import { ActivityIndicator, useWindowDimensions, View } from "react-native";

import AppText from "../../Components/AppText";
import Icon from "../../Components/Icon";
import { useIsMasked } from "../../Components/privacy/useMasking";
import TextButton from "../../Components/TextButton";
import { useServices } from "../../Config/services";
import { createThemedStyles, useTheme } from "../../Config/theme";
import { radii, shadows, spacing } from "../../Config/tokens";
import { useIsOffline } from "../../stores/syncStore";
import { useLabelPdfQuery } from "./useLabelPdfQuery";

const WINDOW_HEIGHT_RATIO = 0.42;
const PAGE_ASPECT_RATIO = 4 / 6;

const Notice = ({ icon, title, message, onRetry }) => (
    <>
        <Icon icon={icon} size={28} />
        <AppText variant="heading" align="center">
            {title}
        </AppText>
        <AppText color="textSecondary" align="center">
            {message}
        </AppText>
        {onRetry && <TextButton label="Try again" onPress={onRetry} />}
    </>
);

const LabelPage = ({ labelId, height }) => {
    const styles = useStyles();
    const { colors } = useTheme();
    const { PdfViewer } = useServices();
    const isMasked = useIsMasked();
    const isOffline = useIsOffline();
    const pdfQuery = useLabelPdfQuery(labelId);
    const [hasViewerFailed, setHasViewerFailed] = useState(false);

    if (isMasked) {
        return (
            <Notice
                icon={EyeOff}
                title="Label hidden"
                message="It shows addresses. You can still print it."
            />
        );
    }
    if (hasViewerFailed) {
        return (
            <Notice
                icon={FileX}
                title="No preview for this PDF"
                message="You can still print or share it."
            />
        );
    }
    if (pdfQuery.data) {
        return (
            <View
                accessible
                role="img"
                aria-label="Shipping label"
                style={[styles.page, { height }]}
            >
                <PdfViewer
                    content={pdfQuery.data}
                    onError={() => setHasViewerFailed(true)}
                    style={styles.viewer}
                />
            </View>
        );
    }
    if (isOffline) {
        return (
            <Notice
                icon={WifiOff}
                title="Needs connection"
                message="The label opens when you’re back online."
            />
        );
    }
    if (pdfQuery.isError) {
        return (
            <Notice
                icon={FileX}
                title="We couldn’t open this label"
                message={pdfQuery.error.message}
                onRetry={pdfQuery.refetch}
            />
        );
    }
    return <ActivityIndicator aria-label="Loading" color={colors.primary} />;
};

const LabelPreview = ({ labelId }) => {
    const styles = useStyles();
    const minHeight = useWindowDimensions().height * WINDOW_HEIGHT_RATIO;

    return (
        <View style={[styles.frame, { minHeight }]}>
            <LabelPage
                key={labelId}
                labelId={labelId}
                height={minHeight - 2 * spacing.lg}
            />
        </View>
    );
};

export default LabelPreview;

const useStyles = createThemedStyles(({ colors }) => ({
    frame: {
        alignItems: "center",
        justifyContent: "center",
        gap: spacing.xs,
        padding: spacing.lg,
        borderRadius: radii.card,
        backgroundColor: colors.surfaceMuted,
    },
    page: {
        aspectRatio: PAGE_ASPECT_RATIO,
        borderRadius: spacing.sm,
        overflow: "hidden",
        boxShadow: shadows.card,
    },
    viewer: { flex: 1, backgroundColor: colors.onPrimary },
}));
