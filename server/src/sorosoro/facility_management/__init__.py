"""Staff edits of a facility, its opening hours, schedules and slots."""
