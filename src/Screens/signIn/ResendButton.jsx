import { useEffect, useState } from "react";
import { useApiMutation } from "../../Api/hooks";
import { sendSignInCode } from "../../Api/session";
import AppText from "../../Components/AppText";
import TextButton from "../../Components/TextButton";
import { showToast } from "../../Components/toasts";

const RESEND_DELAY_SECONDS = 30;

/** It reads the clock, because timers pause while the user is in their mail app. */
function useCountdown(totalSeconds) {
    const [startedAt, setStartedAt] = useState(Date.now);
    const [checkedAt, setCheckedAt] = useState(startedAt);
    const elapsedMs = Math.max(checkedAt - startedAt, 0);
    const remainingSeconds = totalSeconds - Math.round(elapsedMs / 1000);
    const isRunning = remainingSeconds > 0;

    useEffect(() => {
        if (isRunning) {
            const timer = setInterval(() => setCheckedAt(Date.now()), 1000);
            return () => clearInterval(timer);
        }
    }, [isRunning]);

    return {
        remainingSeconds,
        restartCountdown: () => setStartedAt(Date.now()),
    };
}

const ResendButton = ({ email, onResend }) => {
    const { remainingSeconds, restartCountdown } =
        useCountdown(RESEND_DELAY_SECONDS);
    const resending = useApiMutation(sendSignInCode, {
        onSuccess() {
            restartCountdown();
            showToast("We sent a new code");
            onResend();
        },
    });

    if (remainingSeconds > 0) {
        return (
            <AppText variant="label" color="textSecondary">
                Resend in 0:{String(remainingSeconds).padStart(2, "0")}
            </AppText>
        );
    }
    return (
        <TextButton
            label="Resend code"
            disabled={resending.isPending}
            onPress={() => resending.mutate({ email })}
        />
    );
};

export default ResendButton;
