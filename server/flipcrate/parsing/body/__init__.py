"""Turns the bytes of a message into the lines that a reader sees."""
