import Check from "lucide-react-native/icons/check";
import Minus from "lucide-react-native/icons/minus";
import { Fragment } from "react";
import { StyleSheet, View } from "react-native";
import AppText from "../../Components/AppText";
import Card from "../../Components/Card";
import Divider from "../../Components/Divider";
import Icon from "../../Components/Icon";
import { spacing } from "../../Config/tokens";
import { ALL_ROLES, MANAGER_ROLES, OWNER_ROLES } from "../../Domain/roles";
import { ROLE_NAMES } from "./roleDetails";

const PERMISSIONS = [
    { label: "Scan and ship", roles: ALL_ROLES },
    { label: "Orders and inventory", roles: MANAGER_ROLES },
    { label: "See money amounts", roles: MANAGER_ROLES },
    { label: "Inboxes, team, billing", roles: OWNER_ROLES },
];

const PermissionRow = ({ label, roles }) => (
    <View
        accessible
        role="group"
        aria-label={`${label}: ${roles.join(", ")}`}
        style={styles.row}
    >
        <AppText variant="label" style={styles.label}>
            {label}
        </AppText>
        {ALL_ROLES.map(role => (
            <View key={role} style={styles.cell}>
                {roles.includes(role) ? (
                    <Icon icon={Check} color="success" />
                ) : (
                    <Icon icon={Minus} size={14} />
                )}
            </View>
        ))}
    </View>
);

const PermissionsTable = () => (
    <Card>
        <View aria-hidden style={styles.row}>
            {ALL_ROLES.map(role => (
                <View key={role} style={styles.cell}>
                    <AppText
                        variant="micro"
                        color="textSecondary"
                        maxFontSizeMultiplier={1.3}
                    >
                        {ROLE_NAMES[role]}
                    </AppText>
                </View>
            ))}
        </View>
        {PERMISSIONS.map(permission => (
            <Fragment key={permission.label}>
                <Divider />
                <PermissionRow {...permission} />
            </Fragment>
        ))}
    </Card>
);

export default PermissionsTable;

const styles = StyleSheet.create({
    row: {
        flexDirection: "row",
        alignItems: "center",
        justifyContent: "flex-end",
        paddingVertical: 11,
        paddingLeft: spacing.row,
        paddingRight: spacing.sm,
    },
    label: { flex: 1 },
    cell: { alignItems: "center", width: 54 },
});
