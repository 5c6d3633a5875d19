import { useController } from "react-hook-form";
import { StyleSheet, View } from "react-native";
import { z } from "zod";
import { useApiRequest } from "../../Api/hooks";
import { inviteMember } from "../../Api/team";
import EmailField from "../../Components/forms/EmailField";
import FormScreen from "../../Components/forms/FormScreen";
import LabeledField from "../../Components/forms/LabeledField";
import { useZodForm } from "../../Components/forms/useZodForm";
import IconTile from "../../Components/IconTile";
import OptionCard from "../../Components/OptionCard";
import { showToast } from "../../Components/toasts";
import { spacing } from "../../Config/tokens";
import { emailSchema } from "../../Domain/schemas";
import { ASSIGNABLE_ROLES, ROLE_NAMES } from "./roleDetails";

const invitationSchema = z.object({
    email: emailSchema,
    role: z.enum(Object.keys(ASSIGNABLE_ROLES)),
});

const RoleField = () => {
    const { field } = useController({ name: "role" });
    return (
        <LabeledField
            label="Role"
            hint="Only you can manage inboxes, the team and billing."
        >
            <View role="radiogroup" aria-label="Role" style={styles.roles}>
                {Object.entries(ASSIGNABLE_ROLES).map(
                    ([role, { icon, tone, description }]) => (
                        <OptionCard
                            key={role}
                            leading={<IconTile icon={icon} tone={tone} />}
                            title={ROLE_NAMES[role]}
                            subtitle={description}
                            isSelected={role === field.value}
                            onPress={() => field.onChange(role)}
                        />
                    ),
                )}
            </View>
        </LabeledField>
    );
};

const InviteScreen = () => {
    // The default is the role that sees the least.
    const form = useZodForm(invitationSchema, { email: "", role: "packer" });
    const requestInvitation = useApiRequest(inviteMember);

    const sendInvitation = async values => {
        await requestInvitation(values);
        showToast("Invite sent");
    };

    return (
        <FormScreen
            title="Invite a teammate"
            form={form}
            submitLabel="Send invite"
            needsConnection
            onSubmit={sendInvitation}
        >
            <EmailField
                name="email"
                label="Their email"
                placeholder="Where to send the invite"
                hint="They sign in to Flipcrate with this address to accept."
                autoComplete="off"
            />
            <RoleField />
        </FormScreen>
    );
};

export default InviteScreen;

const styles = StyleSheet.create({
    roles: { gap: spacing.sm },
});
