import dayjs from "dayjs";
import { tapNotification, useNotificationCenter } from "./standIns/push";

const NotificationPanel = () => {
    const { shownMessages, scheduledMessages } = useNotificationCenter();
    const messages = [...shownMessages, ...scheduledMessages];
    return (
        <fieldset>
            <legend>Notification center</legend>
            {messages.length === 0 && "Nothing sent or scheduled"}
            {messages.map(message => (
                <button
                    key={message.id}
                    onClick={() => tapNotification(message)}
                >
                    {message.dueAt &&
                        dayjs(message.dueAt).format("(MMM D, h:mm A) ")}
                    {message.title}: {message.body}
                </button>
            ))}
        </fieldset>
    );
};

export default NotificationPanel;
