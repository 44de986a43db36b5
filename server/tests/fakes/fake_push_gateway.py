class FakePushGateway:
    def __init__(self):
        self.pushes = []

    async def send_push(self, *, token, platform, payload):
        self.pushes.append((token, payload))
