import RefreshCw from "lucide-react-native/icons/refresh-cw";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import Wordmark from "../../Components/artwork/Wordmark";
import EmptyState from "../../Components/EmptyState";
import HeroLayout from "../../Components/layout/HeroLayout";
import { stopRuntime } from "../../runtime";

const CrashScreen = ({ resetErrorBoundary }) => {
    const restartApp = async () => {
        await stopRuntime();
        resetErrorBoundary();
    };

    return (
        <HeroLayout hero={<Wordmark />}>
            <EmptyState
                icon={TriangleAlert}
                title="Something went wrong"
                message="Your records and waiting edits are safe on this phone."
                action={{
                    label: "Restart Flipcrate",
                    icon: RefreshCw,
                    onPress: restartApp,
                }}
            />
        </HeroLayout>
    );
};

export default CrashScreen;
