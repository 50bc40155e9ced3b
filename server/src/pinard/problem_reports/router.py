from fastapi import APIRouter

router = APIRouter(tags=["problem_reports"])
