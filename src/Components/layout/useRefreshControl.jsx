import { useState } from "react";
import { RefreshControl } from "react-native";
import { useServices } from "../../Config/services";
import { useTheme } from "../../Config/theme";

/** Returns the pull-to-refresh element of a scroll view. Pulling syncs. */
export function useRefreshControl() {
    const { syncEngine } = useServices();
    const { colors } = useTheme();
    const [isRefreshing, setIsRefreshing] = useState(false);

    const refreshRows = async () => {
        setIsRefreshing(true);
        await syncEngine.synchronize();
        setIsRefreshing(false);
    };

    return (
        <RefreshControl
            refreshing={isRefreshing}
            onRefresh={refreshRows}
            tintColor={colors.textSecondary}
            colors={[colors.primary]}
        />
    );
}
