import Repeat from "lucide-react-native/icons/repeat";
import UserRound from "lucide-react-native/icons/user-round";
import IconTile from "../../Components/IconTile";
import ListRow from "../../Components/ListRow";
import RowGroup from "../../Components/RowGroup";
import Toggle from "../../Components/Toggle";
import { useLocalMutation } from "../../Database/hooks";
import { updateOrders } from "../../Database/orderEdits";
import { setRetailerPersonal } from "../../Database/retailerRules";
import { ORDER_ACTIONS, useOrderAction } from "./orderActions";
import OrderConfirmSheet from "./OrderConfirmSheet";

const ToggleRow = ({ icon, title, subtitle, ...toggleProps }) => (
    <ListRow
        isMultiline
        leading={<IconTile icon={icon} tone="neutral" />}
        title={title}
        subtitle={subtitle}
        trailing={<Toggle label={title} {...toggleProps} />}
    />
);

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
                    icon={UserRound}
                    title="Personal order"
                    subtitle="Tracked, but left out of inventory, drops and taxes"
                    isOn={isPersonal}
                    onChange={
                        isPersonal ? markForResale : personalAction.openSheet
                    }
                />
                {(isPersonal || hasRetailerRule) && (
                    <ToggleRow
                        icon={Repeat}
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
