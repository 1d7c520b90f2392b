"""Seeded synthetic video of a dock door: the stand-in for a camera."""
