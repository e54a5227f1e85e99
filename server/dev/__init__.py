"""Development tooling. It is not part of the wheel, and src/ never imports it."""
