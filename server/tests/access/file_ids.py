class FileIds:
    pass
