"""What reservations, queue tickets and takeout orders have in common. Each of them is a visit."""
