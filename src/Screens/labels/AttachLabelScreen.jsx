import { useNavigation } from "@react-navigation/native";
import Paperclip from "lucide-react-native/icons/paperclip";
import WifiOff from "lucide-react-native/icons/wifi-off";
import { useController } from "react-hook-form";

import { useApiRequest } from "../../Api/hooks";
import { attachLabel } from "../../Api/labels";
import Card from "../../Components/Card";
import FormLoader from "../../Components/forms/FormLoader";
import FormScreen from "../../Components/forms/FormScreen";
import TextField from "../../Components/forms/TextField";
import { useZodForm } from "../../Components/forms/useZodForm";
import { getShipment } from "../../Database/shipments";
import { attachmentSchema } from "../../Domain/labels";
import { useIsOffline } from "../../stores/syncStore";
import ExistingLabelBanner from "./ExistingLabelBanner";
import PackerAccessRow from "./PackerAccessRow";
import PdfField from "./PdfField";
import SelectedSaleRow from "./SelectedSaleRow";

const TITLE = "Attach a label";
const DEFAULT_VALUES = {
    pdf: null,
    trackingNumber: "",
    isSharedWithPackers: false,
};

const AttachLabelForm = ({ shipment }) => {
    const navigation = useNavigation();
    const isOffline = useIsOffline();
    const uploadLabel = useApiRequest(attachLabel);
    const form = useZodForm(attachmentSchema, DEFAULT_VALUES);
    const { field: sharingField } = useController({
        control: form.control,
        name: "isSharedWithPackers",
    });

    return (
        <FormScreen
            title={TITLE}
            form={form}
            submitIcon={isOffline ? WifiOff : Paperclip}
            submitLabel="Attach label"
            needsConnection
            isSubmitDisabled={shipment.labelId !== null}
            onSubmit={values => uploadLabel({ saleId: shipment.id, ...values })}
            onSaved={({ id }) =>
                navigation.replace("LabelDetail", { labelId: id })
            }
        >
            {shipment.labelId && (
                <ExistingLabelBanner labelId={shipment.labelId} />
            )}
            <Card>
                <SelectedSaleRow sale={shipment} />
            </Card>
            <PdfField name="pdf" label="Label" />
            <TextField
                name="trackingNumber"
                label="Tracking number"
                hint="It’s under the barcode. We’ll follow the box in Packages."
                autoCapitalize="characters"
                autoComplete="off"
                autoCorrect={false}
            />
            <Card>
                <PackerAccessRow
                    isShared={sharingField.value}
                    onChange={sharingField.onChange}
                />
            </Card>
        </FormScreen>
    );
};

const AttachLabelScreen = () => (
    <FormLoader
        title={TITLE}
        readData={(database, { saleId }) => getShipment(database, saleId)}
    >
        {shipment => <AttachLabelForm shipment={shipment} />}
    </FormLoader>
);

export default AttachLabelScreen;
