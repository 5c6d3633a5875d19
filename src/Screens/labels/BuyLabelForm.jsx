import { useNavigation } from "@react-navigation/native";
import Paperclip from "lucide-react-native/icons/paperclip";
import Printer from "lucide-react-native/icons/printer";
import { useEffect } from "react";
import { useWatch } from "react-hook-form";
import { z } from "zod";

import { useApiRequest } from "../../Api/hooks";
import { buyLabel } from "../../Api/labels";
import Banner from "../../Components/Banner";
import Button from "../../Components/Button";
import FormScreen from "../../Components/forms/FormScreen";
import { useZodForm } from "../../Components/forms/useZodForm";
import FreeText from "../../Components/privacy/FreeText";
import { useFormatAmount } from "../../Components/privacy/useMasking";
import RowGroup from "../../Components/RowGroup";
import Section from "../../Components/Section";
import { formatService } from "../../Domain/labels";
import { boxSizeSchema, parseParcel, weightSchema } from "../../Domain/parcels";
import { usePreferencesStore } from "../../stores/preferencesStore";
import { useIsOffline } from "../../stores/syncStore";
import ExistingLabelBanner from "./ExistingLabelBanner";
import ParcelFields from "./ParcelFields";
import RateList from "./RateList";
import RecipientRow from "./RecipientRow";
import SelectedSaleRow from "./SelectedSaleRow";
import SenderRow from "./SenderRow";
import { useRates } from "./useRates";

// `service` names the chosen rate, so that the choice outlasts a reload of the rates.
const purchaseSchema = z.object({
    weight: weightSchema,
    boxSize: boxSizeSchema,
    service: z.string(),
});
const DEFAULT_VALUES = { weight: "", boxSize: "", service: "" };

const BuyLabelForm = ({ shipment, places }) => {
    const navigation = useNavigation();
    const formatAmount = useFormatAmount();
    const isOffline = useIsOffline();
    const senderPlaceId = usePreferencesStore(state => state.senderPlaceId);
    const setSenderPlaceId = usePreferencesStore(
        state => state.setSenderPlaceId,
    );
    const requestLabel = useApiRequest(buyLabel);
    const form = useZodForm(purchaseSchema, DEFAULT_VALUES);
    const values = useWatch({ control: form.control });

    const place = places.find(({ id }) => id === senderPlaceId) ?? places[0];
    const { ratesQuery, missingInputMessage, inputKey } = useRates({
        sale: shipment,
        place,
        parcel: parseParcel(values),
    });
    const rates = ratesQuery.isSuccess && !isOffline ? ratesQuery.data : [];
    const selectedRate =
        rates.find(rate => formatService(rate) === values.service) ?? rates[0];
    const refusal = form.formState.errors.service;

    const { clearErrors } = form;
    useEffect(() => {
        clearErrors("service");
    }, [clearErrors, inputKey, values.service]);

    const buySelectedRate = async () => {
        try {
            return await requestLabel({ rateToken: selectedRate.token });
        } catch (error) {
            if (error.code === "label_refused") {
                // A refused token would be refused again.
                ratesQuery.refetch();
                error.fields = { service: error.message };
            }
            throw error;
        }
    };

    return (
        <FormScreen
            title="Shipping label"
            navigationButton="back"
            form={form}
            allowsRetry
            submitIcon={Printer}
            submitLabel={
                selectedRate
                    ? `Buy label for ${formatAmount(selectedRate.cost)}`
                    : "Buy label"
            }
            isSubmitDisabled={!selectedRate || shipment.labelId !== null}
            onSubmit={buySelectedRate}
            onSaved={({ id }) =>
                navigation.replace("LabelDetail", { labelId: id })
            }
            footer={
                refusal && (
                    <Banner
                        tone="danger"
                        title="No label was bought"
                        message={<FreeText text={refusal.message} />}
                    />
                )
            }
        >
            {shipment.labelId && (
                <ExistingLabelBanner labelId={shipment.labelId} />
            )}
            <RowGroup>
                <SelectedSaleRow sale={shipment} />
                <SenderRow
                    place={place}
                    places={places}
                    onChange={setSenderPlaceId}
                />
                <RecipientRow sale={shipment} />
            </RowGroup>
            <ParcelFields />
            <Section title="Choose a rate">
                <RateList
                    ratesQuery={ratesQuery}
                    missingInputMessage={missingInputMessage}
                    selectedRate={selectedRate}
                    onSelect={rate =>
                        form.setValue("service", formatService(rate))
                    }
                />
            </Section>
            <Button
                isCompact
                variant="plain"
                icon={Paperclip}
                label="Attach a label instead"
                onPress={() =>
                    navigation.replace("AttachLabel", { saleId: shipment.id })
                }
            />
        </FormScreen>
    );
};

export default BuyLabelForm;
