from functools import cached_property


class SubstanceIds:
    @cached_property
    def witness_id(self):
        return self.practice.add_user("anesAssistant").id
