import Repeat from "lucide-react-native/icons/repeat";
import UserRound from "lucide-react-native/icons/user-round";
import IconTile from "../../Components/IconTile";
import RowGroup from "../../Components/RowGroup";
import ToggleRow from "../../Components/ToggleRow";
import { useLocalMutation } from "../../Database/hooks";
import { updateOrders } from "../../Database/orderEdits";
import { setRetailerPersonal } from "../../Database/retailerRules";
import { ORDER_ACTIONS, useOrderAction } from "./orderActions";
import OrderConfirmSheet from "./OrderConfirmSheet";

const PersonalCard = ({ order, hasRetailerRule }) => {
    const { id, retailer, isPersonal } = order;
    const personalAction = useOrderAction(ORDER_ACTIONS.personal, [id]);
    const orderUpdate = useLocalMutation(updateOrders);
    const ruleUpdate = useLocalMutation(setRetailerPersonal);
    const markForResale = () =>
        orderUpdate.mutate({ orderIds: [id], isPersonal: false });

    return (
        <>
            <RowGroup>
                <ToggleRow
                    leading={<IconTile icon={UserRound} tone="neutral" />}
                    title="Personal order"
                    subtitle="Tracked, but left out of inventory, drops and taxes"
                    isOn={isPersonal}
                    onChange={
                        isPersonal ? markForResale : personalAction.openSheet
                    }
                />
                {(isPersonal || hasRetailerRule) && (
                    <ToggleRow
                        leading={<IconTile icon={Repeat} tone="neutral" />}
                        title={`Always for ${retailer}`}
                        subtitle="Its orders are personal from now on"
                        isOn={hasRetailerRule}
                        onChange={isOn =>
                            ruleUpdate.mutate({ retailer, isPersonal: isOn })
                        }
                    />
                )}
            </RowGroup>
            <OrderConfirmSheet {...personalAction.sheetProps} />
        </>
    );
};

export default PersonalCard;
