import traceback


def describe_error(error: Exception) -> str:
    """Return the type and stack of `error`. Its text can quote mail or a credential."""
    return f"{type(error).__name__}\n{''.join(traceback.format_tb(error.__traceback__))}"
