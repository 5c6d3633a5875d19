"""Import before config.settings to supply the variables that production requires."""

from pathlib import Path

import environ

environ.Env.read_env(Path(__file__).with_name("development.env"))
