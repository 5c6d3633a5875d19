import AppText from "../../Components/AppText";
import ScreenBody from "../../Components/layout/ScreenBody";
import ScreenLayout from "../../Components/layout/ScreenLayout";
import { useSyncSummary } from "../../Components/layout/SyncBanner";
import LegalLinks from "../../Components/LegalLinks";
import UserSummary from "../../Components/UserSummary";
import AlertSettingsSection from "../alerts/AlertSettingsSection";
import NotificationsOffBanner from "../alerts/NotificationsOffBanner";
import AccountSection from "./AccountSection";
import PhoneSection from "./PhoneSection";
import TeamSection from "./TeamSection";

const SettingsScreen = () => {
    const syncSummary = useSyncSummary();
    return (
        <ScreenLayout isTopLevel title="Settings" header={<UserSummary />}>
            <ScreenBody>
                <NotificationsOffBanner />
                <PhoneSection />
                <AlertSettingsSection />
                <TeamSection />
                <AccountSection />
                <AppText variant="caption" color="textSecondary" align="center">
                    {syncSummary}
                </AppText>
                <LegalLinks />
            </ScreenBody>
        </ScreenLayout>
    );
};

export default SettingsScreen;
