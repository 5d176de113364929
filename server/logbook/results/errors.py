from logbook.errors import LogbookError
from logbook.results.schemas import DuplicateResultResponse, ResultSummary


class DuplicateResultError(LogbookError):
    status_code = 409
    code = "duplicate_result"

    def __init__(self, result: ResultSummary) -> None:
        super().__init__(f"Workout {result.workout.id} is already stored as result {result.id}")
        self.result = result

    def build_body(self) -> DuplicateResultResponse:
        return DuplicateResultResponse(code=self.code, message=str(self), result=self.result)


class SampleGapError(LogbookError):
    status_code = 409
    code = "sample_gap"
