import AttachLabelScreen from "./AttachLabelScreen";
import LabelDetailScreen from "./LabelDetailScreen";
import LabelFormScreen from "./LabelFormScreen";
import LabelRecipientScreen from "./LabelRecipientScreen";
import LabelSaleScreen from "./LabelSaleScreen";
import LabelsScreen from "./LabelsScreen";

export const labelRoutes = [
    { name: "Labels", component: LabelsScreen },
    { name: "LabelSale", component: LabelSaleScreen },
    { name: "LabelForm", component: LabelFormScreen },
    { name: "LabelRecipient", component: LabelRecipientScreen },
    { name: "AttachLabel", component: AttachLabelScreen },
    { name: "LabelDetail", component: LabelDetailScreen },
];
