import Repeat from "lucide-react-native/icons/repeat";
import UserRound from "lucide-react-native/icons/user-round";
import IconTile from "../../Components/IconTile";
import ListRow from "../../Components/ListRow";
import RowGroup from "../../Components/RowGroup";
import { useSheet } from "../../Components/sheets/useSheet";
import Toggle from "../../Components/Toggle";
import { useLocalMutation } from "../../Database/hooks";
import { updateOrders } from "../../Database/orderEdits";
import { setRetailerPersonal } from "../../Database/retailerRules";
import { ORDER_ACTIONS } from "./orderActions";
import OrderActionSheet from "./OrderActionSheet";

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
    const sheet = useSheet();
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
                    onChange={isPersonal ? markForResale : sheet.open}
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
            <OrderActionSheet
                {...sheet.props}
                action={ORDER_ACTIONS.personal}
                orderIds={[id]}
            />
        </>
    );
};

export default PersonalCard;
