"""The WebSocket of a device, which carries live events and push notifications."""
