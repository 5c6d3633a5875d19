import MapPin from "lucide-react-native/icons/map-pin";

import IconTile from "../../Components/IconTile";
import ListRow from "../../Components/ListRow";
import PostalAddress from "../../Components/privacy/PostalAddress";
import { recipientSchema } from "../../Domain/labels";
import { formatBuyerAddress } from "../../Domain/sales";
import { openRoute } from "../../Routes/navigation";

const RecipientRow = ({ sale }) => {
    const isComplete = recipientSchema.safeParse(sale).success;
    const address = formatBuyerAddress(sale);

    return (
        <ListRow
            leading={<IconTile icon={MapPin} tone="neutral" />}
            title={
                isComplete ? (
                    <>
                        To <PostalAddress address={sale.buyerName} />
                    </>
                ) : (
                    "Add the buyer’s address"
                )
            }
            titleColor={isComplete ? "text" : "link"}
            subtitle={
                address ? (
                    <PostalAddress address={address} />
                ) : (
                    "Where this box is going"
                )
            }
            onPress={() => openRoute("LabelRecipient", { saleId: sale.id })}
        />
    );
};

export default RecipientRow;
