"""Reads stored messages, applies shipping.rules and saves the state. Start at pipeline.py."""
