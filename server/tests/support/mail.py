import re


class FakeMailer:
    def __init__(self):
        self.reset_state()

    def reset_state(self):
        self.messages = []
        self.is_down = False

    async def send_message(self, message):
        if self.is_down:
            raise ConnectionRefusedError
        self.messages.append(message)

    def get_last_code(self):
        return re.search(r"^\d{6}$", self.messages[-1].body, re.MULTILINE)[0]
