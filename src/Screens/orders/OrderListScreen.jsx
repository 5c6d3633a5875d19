import { useState } from "react";
import AppText from "../../Components/AppText";
import FreeText from "../../Components/privacy/FreeText";
import PrivacyButton from "../../Components/privacy/PrivacyButton";
import OrderBrowser from "./OrderBrowser";
import { FilteredEmptyState } from "./OrdersEmptyState";

/** The orders behind a count on another screen. */
const OrderListScreen = ({ route }) => {
    const { title, orderIds } = route.params;
    const [status, setStatus] = useState();
    return (
        <OrderBrowser
            title="Orders"
            actions={<PrivacyButton />}
            header={
                <AppText weight="medium" color="onPrimary" numberOfLines={2}>
                    <FreeText text={title} />
                </AppText>
            }
            filter={{ orderIds, status }}
            onStatusChange={setStatus}
            emptyState={
                <FilteredEmptyState
                    onClearFilters={() => setStatus(undefined)}
                />
            }
        />
    );
};

export default OrderListScreen;
