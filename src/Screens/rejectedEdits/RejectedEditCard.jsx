import { useNavigation } from "@react-navigation/native";
import CloudAlert from "lucide-react-native/icons/cloud-alert";
import { StyleSheet, View } from "react-native";
import Button from "../../Components/Button";
import ButtonRow from "../../Components/ButtonRow";
import DetailRow from "../../Components/DetailRow";
import IconTile from "../../Components/IconTile";
import ListRow from "../../Components/ListRow";
import Amount from "../../Components/privacy/Amount";
import FreeText from "../../Components/privacy/FreeText";
import PostalAddress from "../../Components/privacy/PostalAddress";
import { spacing } from "../../Config/tokens";
import { useLocalMutation } from "../../Database/hooks";
import { retryMutation } from "../../Sync/rejections";
import { getCorrectionRoute } from "./correctionRoutes";
import {
    describeMutation,
    listEditedFields,
    listTypedFields,
} from "./editedFields";

const FieldValue = ({ kind, value }) => {
    if (kind === "amount") {
        return <Amount cents={value} />;
    }
    if (kind === "address") {
        return <PostalAddress address={value} />;
    }
    if (typeof value === "boolean") {
        return value ? "Yes" : "No";
    }
    return kind === "choice" ? (
        value.replace(/_/g, " ")
    ) : (
        <FreeText text={String(value)} />
    );
};

const RejectedEditCard = ({
    mutation,
    title = describeMutation(mutation),
    onDiscard,
}) => {
    const navigation = useNavigation();
    const retrying = useLocalMutation(retryMutation);
    const filledFields = listEditedFields(mutation).filter(
        ({ value }) => value !== "",
    );

    const openCorrection = () =>
        navigation.navigate(getCorrectionRoute(mutation.entity), {
            rejectedMutation: mutation,
        });

    return (
        <>
            <ListRow
                isMultiline
                leading={<IconTile icon={CloudAlert} tone="danger" />}
                title={title}
                subtitle={<FreeText text={mutation.error.message} />}
            />
            <View style={styles.details}>
                <View>
                    {filledFields.map(({ name, label, kind, value }) => (
                        <DetailRow key={name} label={label}>
                            <FieldValue kind={kind} value={value} />
                        </DetailRow>
                    ))}
                </View>
                <ButtonRow>
                    <Button
                        isCompact
                        variant="destructive"
                        label="Discard"
                        onPress={onDiscard}
                    />
                    {listTypedFields(mutation).length > 0 ? (
                        <Button
                            isCompact
                            label="Correct"
                            onPress={openCorrection}
                        />
                    ) : (
                        <Button
                            isCompact
                            label="Try again"
                            onPress={() => retrying.mutate({ id: mutation.id })}
                        />
                    )}
                </ButtonRow>
            </View>
        </>
    );
};

export default RejectedEditCard;

const styles = StyleSheet.create({
    details: {
        gap: spacing.sm,
        paddingHorizontal: spacing.row,
        paddingBottom: spacing.row,
    },
});
