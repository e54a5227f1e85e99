"""Live events. A transaction publishes them with NOTIFY, and each worker forwards them to its own WebSockets."""
