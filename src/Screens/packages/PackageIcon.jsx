import Package from "lucide-react-native/icons/package";
import Send from "lucide-react-native/icons/send";
import IconTile from "../../Components/IconTile";
import Monogram from "../../Components/Monogram";

const PackageIcon = ({ parcel }) => {
    if (parcel.direction === "outbound") {
        return <IconTile icon={Send} tone="success" />;
    }
    return parcel.retailer ? (
        <Monogram name={parcel.retailer} />
    ) : (
        <IconTile icon={Package} tone="neutral" />
    );
};

export default PackageIcon;
